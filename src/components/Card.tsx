import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii } from '@/theme';

interface CardProps extends ViewProps {
  /** Draws a line between the children. */
  isDivided?: boolean;
  /** Tints the card like a field that carries the "fetched – check" mark. */
  isFetched?: boolean;
}

export function Card({ isDivided, isFetched, children, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, isFetched && styles.fetched, style]}>
      {isDivided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fetched: { borderColor: colors.warning, backgroundColor: colors.warningMuted },
  divider: { height: 1, backgroundColor: colors.border },
}));
