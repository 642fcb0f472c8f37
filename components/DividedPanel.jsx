import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Panel } from './Panel.jsx';
import { SectionHeading } from './SectionHeading.jsx';

/** A panel with a line between its children, under an optional `heading`. */
export function DividedPanel({ heading, children }) {
  return (
    <View className="gap-2">
      {Boolean(heading) && <SectionHeading className="px-1">{heading}</SectionHeading>}
      <Panel className="px-4">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View className="h-px bg-divider" />}
            {child}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}
