import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useOverlay } from '../../hooks/useOverlay';
import { formatSite, getProjectName } from '../../lib/i18n/airText';
import { selectActiveProject } from '../../store/selectors';
import { Icon } from '../controls/Icon';
import { Text, textStyles } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { ProjectSheet } from './ProjectSheet';

/** The active project and its pressure. A long name is shortened; the pressure never is. */
export function ProjectChip(): ReactElement {
  const formatter = useFormatter();
  const colors = useColors();
  const overlay = useOverlay();
  const project = useAppState(selectActiveProject);
  const name = getProjectName(project, formatter);
  const site = formatSite(project, formatter);
  return (
    <Touchable
      aria-label={`${formatter.translate('project.title')}: ${name}, ${site}`}
      onPress={() => overlay.open(<ProjectSheet />)}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          testID="truncatable"
          style={textStyles.shrinking}
        >
          {name}
        </Text>
        <Text
          variant="caption"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.3}
          style={styles.site}
        >
          {`\u00A0·\u00A0${site}`}
        </Text>
        <Icon name="chevron-down" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 144,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: 32,
    paddingLeft: SPACING.md,
    paddingRight: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  site: { flexShrink: 0 },
});
