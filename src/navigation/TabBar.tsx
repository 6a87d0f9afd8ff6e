import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import {
  fontFamily,
  LIMITED_FONT_SCALE,
  radius,
  spacing,
} from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Records: NotebookPen,
  Schedule: CalendarDays,
  Stats: ChartNoAxesColumn,
  More: Ellipsis,
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon icon={TAB_ICONS[name]} color={color} />
            </View>
            <AppText
              variant="micro"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={isSelected && styles.selectedLabel}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      marginHorizontal: -1,
      paddingTop: spacing.sm,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2 },
    icon: {
      width: 52,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 15,
      overflow: 'hidden',
    },
    selectedIcon: { backgroundColor: colors.primaryContainer },
    selectedLabel: { fontFamily: fontFamily.bold },
  }),
);
