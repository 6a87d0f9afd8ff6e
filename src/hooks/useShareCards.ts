import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { View } from 'react-native';

import type { ShareOutcome } from '@/platform/sharingServices';
import type { GameFilter } from '@/storage/gameRepository';
import {
  type GameCardContent,
  getGameCardContent,
  getPlayerCardContent,
  getStatsCardContent,
  type TotalsCardContent,
} from '@/storage/shareCardQueries';

import { useAppContext } from './useAppContext';
import { useStorageQuery } from './useStorage';

const IMAGE_WIDTH_PIXELS = 1080;

export function useGameCardContent(
  gameId: string,
): UseQueryResult<GameCardContent | null> {
  return useStorageQuery(['gameCardContent', gameId], connection =>
    getGameCardContent(connection, gameId),
  );
}

export function useStatsCardContent(
  filter: GameFilter,
): UseQueryResult<TotalsCardContent | null> {
  return useStorageQuery(['statsCardContent', filter], connection =>
    getStatsCardContent(connection, filter),
  );
}

export interface PlayerCardContent extends TotalsCardContent {
  imageUri: string | null;
}

export function usePlayerCardContent(
  playerId: string,
): UseQueryResult<PlayerCardContent | null> {
  const { files } = useAppContext().platform;
  return useStorageQuery(['playerCardContent', playerId], async connection => {
    const content = await getPlayerCardContent(connection, playerId);
    const photoUri = content?.player.photoUri;
    const imageUri = photoUri ? await files.getImageUri(photoUri) : null;
    return content && { ...content, imageUri };
  });
}

interface ShareRequest {
  view: View;
  /** The file name without its extension. */
  baseName: string;
}

/** Captures a view as a PNG and opens the share sheet with it. */
export function useShareView(): UseMutationResult<
  ShareOutcome,
  Error,
  ShareRequest
> {
  const { shareSheet, viewCapture } = useAppContext().platform;
  return useMutation({
    mutationFn: async ({ view, baseName }: ShareRequest) =>
      shareSheet.shareFile({
        fileName: `dugout-notes-${baseName}.png`,
        mimeType: 'image/png',
        bytes: await viewCapture.captureView(view, IMAGE_WIDTH_PIXELS),
      }),
  });
}
