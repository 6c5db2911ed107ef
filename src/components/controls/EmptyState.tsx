import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Text, textStyles } from './Text';

type Props = { picture: ReactNode; title: string; description?: string; children?: ReactNode };

/** Fills a screen that has nothing else to show. `children` are the next steps. */
export function EmptyState({ picture, title, description, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {picture}
      <Text variant="heading" style={textStyles.centered}>
        {title}
      </Text>
      {description !== undefined && (
        <Text color="onSurfaceVariant" style={textStyles.centered}>
          {description}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: 360,
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
