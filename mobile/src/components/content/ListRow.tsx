import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Touchable } from '../controls/Touchable';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when the row has `onPress`. */
  chevron?: boolean;
  /** Makes the row the header of a collapsible section, in this state. */
  expanded?: boolean;
  strong?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  'aria-label'?: string;
  'aria-checked'?: boolean;
}

function getChevronName(expanded: boolean | undefined): IconName {
  if (expanded === undefined) return 'chevron-forward';
  return expanded ? 'chevron-up' : 'chevron-down';
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  chevron = onPress !== undefined,
  expanded,
  strong = expanded,
  destructive,
  disabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={destructive ? 'danger' : undefined} />}
      {leading}
      <View style={styles.titles}>
        <Text
          weight={strong ? 'semibold' : 'medium'}
          color={destructive ? 'danger' : 'text'}
          numberOfLines={3}
        >
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {chevron && <Icon name={getChevronName(expanded)} size={18} color="textDisabled" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...accessibilityProps}
      aria-expanded={expanded}
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.item, styles.firstItem, styles.lastItem]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.separator} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a `ListGroup` card, for virtualized lists that render rows separately. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  disabled: { opacity: 0.5 },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
  separator: { height: 1, marginHorizontal: 14, backgroundColor: colors.divider },
  item: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
