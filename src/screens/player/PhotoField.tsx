import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Shirt from 'lucide-react-native/icons/shirt';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { ColorBadge } from '@/components/ColorBadge';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { PlayerPhoto } from '@/components/player/PlayerPhoto';
import { useAppContext } from '@/hooks/useAppContext';
import type { EditorField } from '@/hooks/useEditor';
import { usePhotoImageUri, usePhotoPicker } from '@/hooks/usePhoto';
import { spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

export function PhotoField({
  value: photoUri,
  onChange,
}: EditorField<string | null>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { device } = useAppContext().platform;
  const imageUri = usePhotoImageUri(photoUri);
  const { status, pickPhoto } = usePhotoPicker(onChange);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = t(
    photoUri ? 'playerCard.photo.change' : 'playerCard.photo.add',
  );

  const actions: SheetAction[] = [
    {
      icon: Camera,
      label: t('playerCard.photo.camera'),
      onPress: () => pickPhoto('camera'),
    },
    {
      icon: Images,
      label: t('playerCard.photo.library'),
      onPress: () => pickPhoto('library'),
    },
  ];
  if (photoUri) {
    actions.push({
      icon: Trash,
      label: t('playerCard.photo.remove'),
      isDestructive: true,
      onPress: () => onChange(null),
    });
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <ColorBadge color={colors.primaryContainer} size={72}>
          <PlayerPhoto
            imageUri={imageUri}
            fallback={
              <Icon icon={Shirt} color="onPrimaryContainer" size={32} />
            }
          />
        </ColorBadge>
        <Button
          variant="secondary"
          icon={Camera}
          label={label}
          isLoading={status === 'picking'}
          onPress={() => setIsMenuOpen(true)}
          style={styles.button}
        />
      </View>
      {status !== 'idle' && status !== 'picking' && (
        <Notice
          icon={CircleAlert}
          text={t(`playerCard.photo.${status}`)}
          isError
        />
      )}
      {status === 'denied' && (
        <Button
          variant="text"
          icon={Settings}
          label={t('playerCard.photo.openSettings')}
          onPress={() => device.openSettings()}
        />
      )}
      {isMenuOpen && (
        <ActionSheet
          title={label}
          actions={actions}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
