import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

const useSummaryStore = create<{ summary: string | null }>(() => ({ summary: null }));

export function useKeyboardSummary(): string | null {
  return useSummaryStore((state) => state.summary);
}

/** Shows the focused screen's main result in the bar above the keyboard. */
export function usePublishKeyboardSummary(summary: string): void {
  useFocusEffect(
    useCallback(() => {
      useSummaryStore.setState({ summary });
      return () => useSummaryStore.setState({ summary: null });
    }, [summary]),
  );
}
