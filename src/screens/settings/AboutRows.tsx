import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { openLegalPage } from '../../store/privacy/thunks';
import { SettingsRow } from './SettingsRow';

const DISCLAIMER_PARAGRAPHS = [
  "Aglow is for self-improvement only and gives no medical advice. It can't diagnose or treat anything.",
  'Scores are estimates from one photo, and light and angle move them. They are guidance, never a measure of your worth.',
  'If something about your skin, health or mood worries you, please talk to a doctor or another professional.',
];

export function AboutRows(): ReactElement {
  const dispatch = useAppDispatch();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  const closeDisclaimer = (): void => setIsDisclaimerOpen(false);
  return (
    <>
      <SettingsRow
        label="Disclaimer"
        description="Aglow is not medical advice"
        icon={HeartPulse}
        onPress={() => setIsDisclaimerOpen(true)}
      />
      <SettingsRow
        label="Privacy notice"
        icon={ShieldCheck}
        isExternal
        onPress={() => dispatch(openLegalPage('privacy'))}
      />
      <SettingsRow
        label="Terms of use"
        icon={FileText}
        isExternal
        onPress={() => dispatch(openLegalPage('terms'))}
      />
      <Sheet title="Not medical advice" isVisible={isDisclaimerOpen} onClose={closeDisclaimer}>
        {DISCLAIMER_PARAGRAPHS.map((paragraph) => (
          <AppText key={paragraph} color="textSecondary">
            {paragraph}
          </AppText>
        ))}
        <Button label="Got it" variant="secondary" onPress={closeDisclaimer} />
      </Sheet>
    </>
  );
}
