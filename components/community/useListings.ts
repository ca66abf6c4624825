import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useBackend } from '../../contexts/backend';
import { keysFor, type Search } from '../../model/community/search';
import { useKeptFresh } from './queries';
import { useHiddenAuthors } from './useHiddenAuthors';

const TYPING_MS = 200;

/** Less than it takes to rename a dashboard and come back. */
const FRESH_MS = 5000;

/** The text as it stood at the last pause in typing. */
function usePaused(text: string) {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), TYPING_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return paused;
}

/** The matches so far, without hidden authors. Nothing until `awaited` has answered. */
export function useListings(typed: Search) {
  const backend = useBackend();
  const hidden = useHiddenAuthors();
  const search = { ...typed, text: usePaused(typed.text) };
  const subject = [search.order, ...keysFor(search)].join(' ');
  const pages = useInfiniteQuery({
    queryKey: ['listings', subject],
    queryFn: async ({ pageParam }) =>
      (await backend()).community.page(search, pageParam),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    staleTime: FRESH_MS,
  });
  useKeptFresh('listings');

  const listings = useMemo(() => {
    if (!pages.data || !hidden.data) {
      return undefined;
    }
    const unwanted = new Set(hidden.data.map(({ authorId }) => authorId));
    const all = pages.data.pages
      .flatMap(page => page.listings)
      .filter(({ authorId }) => !unwanted.has(authorId));
    // One that is changing its rank can be met twice.
    return [...new Map(all.map(one => [one.id, one])).values()];
  }, [pages.data, hidden.data]);

  return { listings, subject, pages, awaited: pages.data ? hidden : pages };
}
