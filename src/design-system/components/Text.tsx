import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { maxFontScales, textVariants, type TextVariant } from '../tokens/components';
import type { ColorRole } from '../tokens/semantic';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  headingLevel?: 1 | 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[styles[variant], isCentered && styles.centered, { color: colors[color] }, style]}
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({ ...textVariants, centered: { textAlign: 'center' } });
