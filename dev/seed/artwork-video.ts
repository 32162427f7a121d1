import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runInWorkDirectory } from '@eloba/server/platform/temporary-files';
import { renderWithFfmpeg } from '@eloba/server/test/media-files';
import { type ArtworkScene, renderArtwork } from './artwork';

/** Renders a slow pan across a scene, with the sound of wind and waves. It needs ffmpeg. */
export function renderArtworkVideo(scene: ArtworkScene, durationSec = 8): Promise<Buffer> {
  return runInWorkDirectory(async (directory) => {
    const imagePath = path.join(directory, 'scene.jpg');
    await writeFile(imagePath, await renderArtwork(scene, { width: 640, height: 960 }));
    return renderWithFfmpeg(
      `-loop 1 -framerate 20 -i ${imagePath} -f lavfi -i anoisesrc=color=brown:seed=1,tremolo=f=0.25:d=0.8
       -vf crop=540:960:50+50*sin(2*PI*t/${durationSec}):0,scale=out_range=tv -t ${durationSec}
       -preset ultrafast -pix_fmt yuv420p`,
      'mp4',
    );
  });
}
