import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Eyebrow } from './eyebrow';
import { useIsLargeText } from './use-is-large-text';

/** A labelled card that groups rows, with inset dividers between them. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  const dividerInset = useIsLargeText() ? '' : 'ml-13';
  return (
    <View className="gap-2">
      {title ? <Eyebrow text={title} tone="muted" /> : null}
      <Card className="gap-0 py-1">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View className={`h-px bg-border ${dividerInset}`} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
