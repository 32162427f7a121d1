import type { ReactElement } from 'react';
import { GroupCard } from '@/components/groups/group-card';
import { ListingRow } from '@/components/listings/listing-row';
import { TagRow } from '@/components/posts/tag-row';
import { SoundRow } from '@/components/sounds/sound-row';
import { Card } from '@/components/ui/card';
import type { PagedQuery } from '@/hooks/common/use-paged-items';
import { useListGroupsInfiniteQuery } from '@/store/api/groups-api';
import { useListListingsInfiniteQuery } from '@/store/api/listings-api';
import { useSearchPeopleInfiniteQuery } from '@/store/api/people-api';
import { useListTagsInfiniteQuery } from '@/store/api/posts-api';
import { useListSoundsInfiniteQuery } from '@/store/api/sounds-api';
import { FollowableRow } from './followable-row';

const SUGGESTED_KINDS = ['people', 'tags', 'sounds'] as const;
const SEARCHED_KINDS = ['people', 'groups', 'tags', 'sounds', 'listings'] as const;

export type SearchKind = (typeof SEARCHED_KINDS)[number];

export interface SearchSource<Item = { id: string }> {
  kind: SearchKind;
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
}

function createSource<Item extends { id: string }>(source: SearchSource<Item>): SearchSource {
  return source;
}

/** Returns each area's results for `text`, or its suggestions when `text` is empty. */
export function useSearchSources(text: string): SearchSource[] {
  const params = { q: text || undefined };
  const kinds: readonly SearchKind[] = text ? SEARCHED_KINDS : SUGGESTED_KINDS;
  const sources = [
    createSource({
      kind: 'people',
      query: useSearchPeopleInfiniteQuery(params),
      renderItem: (person) => <FollowableRow person={person} />,
    }),
    createSource({
      kind: 'groups',
      query: useListGroupsInfiniteQuery(params, { skip: !text }),
      renderItem: (group) => <GroupCard group={group} />,
    }),
    createSource({
      kind: 'tags',
      query: useListTagsInfiniteQuery(params),
      renderItem: (tag) => (
        <Card className="px-3 py-0.5">
          <TagRow tag={tag} />
        </Card>
      ),
    }),
    createSource({
      kind: 'sounds',
      query: useListSoundsInfiniteQuery(params),
      renderItem: (sound) => <SoundRow sound={sound} />,
    }),
    createSource({
      kind: 'listings',
      query: useListListingsInfiniteQuery(params, { skip: !text }),
      renderItem: (listing) => <ListingRow listing={listing} />,
    }),
  ];
  return sources.filter(({ kind }) => kinds.includes(kind));
}
