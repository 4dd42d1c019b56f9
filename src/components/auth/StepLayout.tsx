import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';
import type { IconComponent } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';

import { useStyles } from './StepLayout.styles';

const symbolSize = 72;

interface StepLayoutProps {
  /** Replaces the logo. */
  icon?: IconComponent;
  title: string;
  description: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The screen of one step of signing in: a symbol and a heading above a form. */
export function StepLayout({
  icon,
  title,
  description,
  onBack,
  children,
}: StepLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <View style={styles.bar}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      </View>
      <FormScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {icon ? <IconCircle icon={icon} size={symbolSize} /> : <Logo size={symbolSize} />}
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={maxFontScale.compact}
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
          <Text color="textSecondary" align="center" style={styles.description}>
            {description}
          </Text>
        </View>
        {children}
      </FormScrollView>
    </Screen>
  );
}
