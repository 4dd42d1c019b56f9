import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { maxFontScale } from '@/design/textStyles';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { Deadline } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import { getZonedDeadline } from '@/utils/time/formatDeadline';
import { getTimezoneCity } from '@/utils/time/getTimezoneCity';

import { useStyles } from './CreatorZoneTooltip.styles';

const visibleDurationMs = 5000;

interface CreatorZoneTooltipProps {
  deadline: Deadline;
  onTimeout: () => void;
}

/** The deadline as its creator entered it. It appears above its parent, clear of the finger. */
export function CreatorZoneTooltip({ deadline, onTimeout }: CreatorZoneTooltipProps): ReactElement {
  const styles = useStyles();
  const { clock } = useDevice();
  const { label } = getZonedDeadline(deadline.utc, deadline.zone, useTimeContext());
  const text = `${label} in ${getTimezoneCity(deadline.zone)}`;
  const handleTimeout = useEffectEvent(onTimeout);
  useAnnouncement(text);

  useEffect(() => clock.startTimer(() => handleTimeout(), visibleDurationMs), [clock]);

  return (
    <View style={styles.tooltip}>
      <Icon icon={Globe} size="xs" color="inverseText" />
      <Text
        variant="footnote"
        weight="semibold"
        color="inverseText"
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}
