import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type ReactNode, type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryContent, type QueryState } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { useShareView } from '@/hooks/useShareCards';
import { DiskFullError } from '@/platform/storageServices';

interface SharePreviewProps<Content> {
  title: string;
  query: QueryState<Content>;
  /** The image's file name without its extension. */
  baseName: string;
  /** True while the card cannot be captured yet because its photo is loading. */
  isPhotoLoading?: boolean;
  /** Controls that change the card, shown above the share button. */
  options?: ReactNode;
  /** Renders a `CardCanvas` with `canvasRef`. */
  children(content: Content, canvasRef: Ref<View>): ReactNode;
}

/** The screen that shows a card as it will be shared, and shares it. */
export function SharePreview<Content>({
  title,
  query,
  baseName,
  isPhotoLoading = false,
  options,
  children,
}: SharePreviewProps<Content>): ReactElement {
  const { t } = useTranslation();
  const canvasRef = useRef<View>(null);
  const { mutate: shareView, isPending, error } = useShareView();
  const hasCard = Boolean(query.data) && !query.isError;

  function shareCanvas(): void {
    if (canvasRef.current) {
      shareView({ view: canvasRef.current, baseName });
    }
  }

  const footer = (
    <>
      {options}
      {error && (
        <Notice
          isError
          icon={CircleAlert}
          text={t(
            error instanceof DiskFullError ? 'share.diskFull' : 'share.failed',
          )}
        />
      )}
      <Button
        icon={Share}
        label={t('share.shareImage')}
        isLoading={isPhotoLoading || isPending}
        onPress={shareCanvas}
      />
    </>
  );

  return (
    <StackScreen title={title} footer={hasCard && footer}>
      <QueryContent query={query}>
        {content => children(content, canvasRef)}
      </QueryContent>
    </StackScreen>
  );
}
