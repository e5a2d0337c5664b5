import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, spacing } from '../tokens/primitives';
import type { ColorRole } from '../tokens/semantic';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
  leading?: ReactNode;
  /** Wraps below the text when both do not fit on one line. */
  trailing?: ReactNode;
  /** Extra content under the subtitle. */
  children?: ReactNode;
  /** Removes the vertical padding, for a row inside a padded Card. */
  flush?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  children,
  flush,
  testID,
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" style={!flush && styles.row} testID={testID}>
      {leading}
      <Row fill wrap>
        <View style={[styles.text, { flexBasis: `${Math.min(50 * fontScale, 75)}%` }]}>
          <Text variant="label" color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && <Caption>{subtitle}</Caption>}
          {children}
        </View>
        {trailing}
      </Row>
    </Row>
  );
}

interface LinkRowProps extends Omit<ListRowProps, 'trailing'> {
  onPress(): void;
}

/** A row that opens another screen or, with a titleColor, performs an action. */
export function LinkRow({ onPress, testID, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} testID={testID}>
      <ListRow {...rowProps} trailing={!rowProps.titleColor && <Icon name="next" size={20} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.largeControl, paddingVertical: spacing.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
