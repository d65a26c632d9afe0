import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

type SearchParams = { q?: string };

/** Changing a route parameter renders the navigators, so it waits for a pause in typing. */
const URL_UPDATE_DELAY_MS = 250;

/** The text of the search field. It is kept in the URL, so reload and history restore it. */
export function useSearchText(): [string, (text: string) => void] {
  const navigation = useNavigation<{ setParams(params: SearchParams): void }>();
  // A URL that repeats the parameter gives an array.
  const urlText = String(useLocalSearchParams<SearchParams>().q ?? '');
  const [text, setText] = useState(urlText);

  useEffect(() => {
    if (text === urlText) return undefined;
    const timer = setTimeout(
      () => navigation.setParams({ q: text === '' ? undefined : text }),
      URL_UPDATE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, text, urlText]);

  return [text, setText];
}
