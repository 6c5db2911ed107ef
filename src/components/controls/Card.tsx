import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Text } from './Text';

export function Card({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().outlineVariant }]} />;
}

/** A card of rows with a hairline between them. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

type FormHeaderProps = { title: string; leading?: ReactNode; action?: ReactNode };
type FormCardProps = Partial<FormHeaderProps> & { children: ReactNode };

/** A card of fields, optionally under a title. */
export function FormCard({ title, leading, action, children }: FormCardProps): ReactElement {
  return (
    <Card style={[styles.form, title === undefined && styles.untitled]}>
      {title !== undefined && <FormHeader title={title} leading={leading} action={action} />}
      <View style={styles.fields}>{children}</View>
    </Card>
  );
}

export function FormHeader({ title, leading, action }: FormHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <Text variant="strong" role="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" color="onSurfaceVariant" role="heading" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  divider: { height: 1 },
  form: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  untitled: { paddingTop: SPACING.md },
  fields: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 2,
    // The action wins over the enlarged touch target of a selector below it; the title yields to it.
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  title: { flexGrow: 1, flexShrink: 1, pointerEvents: 'none' },
  sectionTitle: { marginTop: SPACING.sm, marginBottom: -SPACING.xs, marginHorizontal: SPACING.xs },
});
