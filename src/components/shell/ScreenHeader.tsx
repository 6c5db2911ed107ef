import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { IconButton } from '../controls/IconButton';
import { Text, textStyles } from '../controls/Text';
import { ProjectChip } from '../projects/ProjectChip';

export type ScreenHeaderProps = {
  title: string;
  hasBackButton?: boolean;
  hasProjectChip?: boolean;
};

export const ScreenHeader = memo(function ScreenHeader({
  title,
  hasBackButton,
  hasProjectChip = true,
}: ScreenHeaderProps): ReactElement {
  const { translate } = useFormatter();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            label={translate('common.back')}
            color="onSurface"
            onPress={router.back}
            style={styles.back}
          />
        )}
        <Text
          variant={hasBackButton ? 'heading' : 'title'}
          role="heading"
          style={textStyles.shrinking}
        >
          {title}
        </Text>
      </View>
      {hasProjectChip && <ProjectChip />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 44, maxWidth: '100%' },
  back: { marginLeft: -SPACING.md },
});
