import type { Bar } from '@bramble/core';
import type { ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useMapCardStyles } from './useMapCardStyles';
import { BarRow } from '../../components/bar/BarRow';
import { Card } from '../../components/Card';
import { Pager } from '../../components/Pager';
import { useDragToDismiss } from '../../lib/hooks/useDragToDismiss';
import { useOpenBar } from '../../lib/navigation/useOpenBar';

interface BarCardsProps {
  bars: Bar[];
  selectedBar: Bar;
  /** Receives null when the card is dragged away. */
  onSelect: (barId: string | null) => void;
}

/** The selected bar's card. Swiping sideways selects the next result. */
export function BarCards({ bars, selectedBar, onSelect }: BarCardsProps): ReactNode {
  const styles = useMapCardStyles();
  const openBar = useOpenBar();
  const { dragGesture, dragStyle } = useDragToDismiss(() => onSelect(null));
  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={dragStyle}>
        <Pager
          height="content"
          pages={bars}
          pageIndex={bars.indexOf(selectedBar)}
          onPageChange={(index) => onSelect(bars[index]?.id ?? null)}
          renderPage={(bar) => (
            <Card style={styles.card}>
              <BarRow bar={bar} onPress={openBar} />
            </Card>
          )}
        />
      </Animated.View>
    </GestureDetector>
  );
}
