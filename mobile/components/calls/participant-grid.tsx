import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/hooks/common/use-account';
import type { CallState } from '@/lib/calls/call-state';
import { ParticipantTile, type ParticipantTileProps } from './participant-tile';

function TileRow({ tiles }: { tiles: ParticipantTileProps[] }) {
  return (
    <View className="flex-1 flex-row gap-2">
      {tiles.map((tile) => (
        <ParticipantTile key={tile.user.id} {...tile} />
      ))}
    </View>
  );
}

/** Two people get a full tile and a small self view; three or four share two rows. */
export function ParticipantGrid({ call }: { call: CallState }) {
  const { t } = useTranslation();
  const ownTile: ParticipantTileProps = {
    user: useAccount(),
    label: t('calls.you'),
    status: 'connected',
    videoTrack: call.cameraTrack,
    isMuted: call.isMuted,
    isMirrored: call.isFrontCamera,
  };
  const peerTiles = call.peers.map(({ user, clientId, isMuted, isCameraOn }) => {
    const { status = 'connecting', videoTrack = null } = call.links[clientId] ?? {};
    const label = user.displayName;
    return { user, label, isMuted, status, videoTrack: isCameraOn ? videoTrack : null };
  });
  const tiles = [...peerTiles, ownTile];

  return (
    <View className="flex-1 gap-2 px-2">
      {tiles.length > 2 && <TileRow tiles={tiles.slice(0, -2)} />}
      <TileRow tiles={tiles.length === 2 ? peerTiles : tiles.slice(-2)} />
      {tiles.length === 2 && (
        <View className="absolute right-5 top-3 h-[140px] w-[100px]">
          <ParticipantTile {...ownTile} isOverlay />
        </View>
      )}
    </View>
  );
}
