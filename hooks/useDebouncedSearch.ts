import { useState } from "react";
import { useDebounce } from "use-debounce";

const SEARCH_DEBOUNCE_MS = 300;

interface DebouncedSearch {
  /** The text of the input. */
  searchText: string;
  setSearchText: (text: string) => void;
  /** The trimmed, debounced text to send to the server. */
  search: string;
}

export function useDebouncedSearch(): DebouncedSearch {
  const [searchText, setSearchText] = useState("");
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return { searchText, setSearchText, search };
}
