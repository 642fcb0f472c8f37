import { clsx } from 'clsx';
import { View } from 'react-native';
import { getTextBasisStyle } from '../style/textBasis.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

const BOX_CLASSES = {
  danger: 'border-danger bg-danger-tint',
  accent: 'border-transparent bg-tint',
  soft: 'border-transparent bg-tile',
};

/** An inline message. `children` is its action, which moves below the text when space is short. */
export function NoticeBox({ tone = 'danger', icon = 'alert-circle', title, message, children }) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-2 rounded-xl border p-3',
        BOX_CLASSES[tone],
      )}
    >
      <View className="flex-row gap-2.5" style={getTextBasisStyle(message ? 300 : 140)}>
        <Icon name={icon} size={20} tone={tone} />
        <View className="flex-1 gap-0.5">
          {Boolean(title) && <AppText variant="label">{title}</AppText>}
          {Boolean(message) && <AppText variant="secondary">{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}
