import { deburr } from "es-toolkit";

function foldText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const foldedText = foldText(text);
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
