import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** One card that holds its children with a divider between each pair. */
export const RowGroup = ({ children, ...cardProps }) => (
  <Card padded={false} {...cardProps}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);
