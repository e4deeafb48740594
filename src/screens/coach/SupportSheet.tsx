import Globe from 'lucide-react-native/icons/globe';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactElement } from 'react';
import { Linking } from 'react-native';

import { AppText } from '../../components/AppText';
import { InfoCard } from '../../components/InfoCard';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import {
  getContactLabel,
  getContactUrl,
  HELPLINE_DIRECTORY_URL,
  SUPPORT_BY_REGION,
} from './supportLines';

function ContactCard({
  url,
  ...cardProps
}: ComponentProps<typeof InfoCard> & { url: string }): ReactElement {
  const opening = useAsyncAction(() => Linking.openURL(url));
  return (
    <>
      <Touchable
        role="link"
        aria-label={`${cardProps.title}. ${cardProps.message}`}
        onPress={() => opening.run()}
      >
        <InfoCard {...cardProps} />
      </Touchable>
      {opening.error !== null && (
        <Notice tone="error" message="That didn't open. Please enter it yourself, on any phone." />
      )}
    </>
  );
}

interface SupportSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Crisis lines for the phone's region. It is bundled, so it works offline and past the limit. */
export function SupportSheet({ isVisible, onClose }: SupportSheetProps): ReactElement {
  const support = SUPPORT_BY_REGION[useDevice().locale.getRegion()];
  return (
    <Sheet title="You're not alone" isVisible={isVisible} onClose={onClose}>
      <AppText color="textSecondary">
        Whatever is going on, you can talk to a real person about it.
        {support && ` These numbers are for ${support.regionName}.`}
      </AppText>
      {support ? (
        <ContactCard
          url={`tel:${support.emergencyNumber}`}
          icon={Siren}
          tone="error"
          title={`Call ${support.emergencyNumber}`}
          message="If you or someone else is in danger now"
        />
      ) : (
        <InfoCard
          icon={Siren}
          tone="error"
          title="In danger now?"
          message="Call your local emergency number. From a mobile, 112 or 911 works in many countries."
        />
      )}
      {support?.lines.map((line) => (
        <ContactCard
          key={getContactUrl(line)}
          url={getContactUrl(line)}
          icon={line.textKeyword === undefined ? Phone : MessageSquare}
          title={getContactLabel(line)}
          message={`${line.name} · ${line.description}`}
        />
      ))}
      <ContactCard
        url={HELPLINE_DIRECTORY_URL}
        icon={Globe}
        tone="night"
        title="findahelpline.com"
        message="Helplines by country and topic, eating worries included"
      />
      <InfoCard
        icon={Users}
        tone="success"
        title="Tell someone you trust"
        message={`A parent, teacher, friend or doctor. "I'm not OK and I need some help" is enough.`}
      />
    </Sheet>
  );
}
