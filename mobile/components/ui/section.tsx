import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Eyebrow } from './eyebrow';

/** A labelled card that groups rows, with inset dividers between them. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title ? <Eyebrow text={title} tone="muted" /> : null}
      <Card className="gap-0 py-1">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="ml-13 h-px bg-border" />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
