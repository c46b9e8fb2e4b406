import { formatCountOf, ITEMS, priceOf, type ItemCode, type OwnedItem } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { GemCount } from '@/components/pixel/gem-count';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useAccount } from '@/features/account/hooks/use-account';
import { ItemIcon } from '@/features/pet/components/item-icon';
import { useTheme } from '@/hooks/use-theme';

import { describeShortfall } from '../utils/shortfall';

const ICON_POINTS = 48;

/** With less room than this for an item at the usual text size, Buy moves to a line of its own. */
const LEAST_ITEM_POINTS = 180;

type ForSaleRowProps = {
  code: ItemCode;
  isTried: boolean;
  isOffline: boolean;
  onTry: () => void;
  onBuy: () => void;
};

export function ForSaleRow({
  code,
  isTried,
  isOffline,
  onTry,
  onBuy,
}: ForSaleRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { name } = ITEMS[code];
  const shortfall = describeShortfall(code, useAccount());
  const spoken = [`Try on ${name}`, formatCountOf(priceOf(code), 'gem'), shortfall];

  return (
    <View style={[styles.row, isTried && { backgroundColor: colors.surfaceRaised }]}>
      <TouchableRipple
        role="button"
        aria-label={spoken.filter(Boolean).join('. ')}
        aria-selected={isTried}
        onPress={onTry}
        style={[styles.fill, { flexBasis: LEAST_ITEM_POINTS * fontScale }]}
      >
        <View style={styles.item}>
          <ItemIcon code={code} size={ICON_POINTS} />
          <View style={styles.words}>
            <Text>{name}</Text>
            <View style={styles.price}>
              <GemCount compact gems={priceOf(code)} />
              {shortfall !== null && (
                <Text variant="caption" color="textMuted">
                  {shortfall}
                </Text>
              )}
            </View>
          </View>
        </View>
      </TouchableRipple>
      <Button
        compact
        label="Buy"
        aria-label={`Buy ${name}`}
        disabled={isOffline || shortfall !== null}
        onPress={onBuy}
        style={styles.buy}
      />
    </View>
  );
}

type OwnedRowProps = {
  item: OwnedItem;
  isOffline: boolean;
  failure: string | null;
  onEquip: (equipped: boolean) => void;
};

export function OwnedRow({ item, isOffline, failure, onEquip }: OwnedRowProps): ReactElement {
  return (
    <View>
      <SwitchRow
        label={ITEMS[item.itemCode].name}
        description={item.equipped ? 'Equipped' : 'Not equipped'}
        left={<ItemIcon code={item.itemCode} size={ICON_POINTS} />}
        value={item.equipped}
        disabled={isOffline}
        onChange={onEquip}
      />
      {failure !== null && (
        <View style={styles.failure}>
          <Notice tone="danger" title="That change was not saved" message={failure} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  // With flexShrink, a phone would ignore the basis and never wrap the row.
  fill: { flexGrow: 1, maxWidth: '100%' },
  buy: { marginRight: Space.md, marginVertical: Space.sm },
  failure: { paddingHorizontal: Space.md, paddingBottom: Space.md },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingLeft: Space.lg,
    paddingRight: Space.xs,
    paddingVertical: Space.md,
  },
  words: { flex: 1, gap: Space.xxs },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Space.sm },
});
