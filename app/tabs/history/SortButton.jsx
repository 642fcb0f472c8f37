import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Overlay } from '../../../components/Overlay.jsx';
import { SheetFrame } from '../../../components/SheetFrame.jsx';

const SORT_CHOICES = {
  newest: { icon: 'clock', labelKey: 'history.sortOrders.newest' },
  oldest: { icon: 'calendar', labelKey: 'history.sortOrders.oldest' },
  largest: { icon: 'maximize-2', labelKey: 'history.sortOrders.largest' },
  smallest: { icon: 'minimize-2', labelKey: 'history.sortOrders.smallest' },
  title: { icon: 'type', labelKey: 'history.sortOrders.title' },
};

function SortSheet({ sortOrder, onSelect, onClose }) {
  const { t } = useTranslation();
  const title = t('history.sortTitle');
  return (
    <Overlay label={title} onClose={onClose}>
      <SheetFrame title={title} onClose={onClose}>
        <View role="radiogroup" aria-label={title}>
          {Object.entries(SORT_CHOICES).map(([order, { icon, labelKey }], index) => (
            <Pressable
              key={order}
              role="radio"
              aria-checked={order === sortOrder}
              className={clsx(
                'flex-row items-center gap-3 py-3.5 active:opacity-70',
                index > 0 && 'border-t border-divider',
              )}
              onPress={() => onSelect(order)}
            >
              <Icon name={icon} size={20} tone={order === sortOrder ? 'accent' : 'soft'} />
              <AppText
                variant="row"
                tone={order === sortOrder ? 'accent' : 'ink'}
                className="flex-1"
              >
                {t(labelKey)}
              </AppText>
              {order === sortOrder && <Icon name="check" size={22} tone="accent" />}
            </Pressable>
          ))}
        </View>
      </SheetFrame>
    </Overlay>
  );
}

export function SortButton({ sortOrder, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const orderLabel = t(SORT_CHOICES[sortOrder].labelKey);

  function selectOrder(order) {
    setIsSheetOpen(false);
    onChange(order);
  }

  return (
    <>
      <Button
        isCompact
        variant="plain"
        icon="sliders"
        label={orderLabel}
        aria-label={t('history.sortButton', { order: orderLabel })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SortSheet
          sortOrder={sortOrder}
          onSelect={selectOrder}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
