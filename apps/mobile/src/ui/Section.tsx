import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button.tsx';
import { Column, Inline } from './Layout.tsx';
import { Text } from './Text.tsx';
import { size, typography } from './theme.ts';

interface SectionProps {
  title?: string;
  link?: Pick<ButtonProps, 'label' | 'onPress' | 'spokenLabel'>;
  /** A line under the content. */
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, link, footnote, children }: SectionProps): ReactNode {
  return (
    <Column gap="s">
      {title !== undefined && (
        <Inline spread wrap>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {link && <Button {...link} kind="link" style={styles.link} />}
        </Inline>
      )}
      {children}
      {footnote !== undefined && <Text variant="note">{footnote}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: (typography.heading.lineHeight - size.target) / 2 },
});
