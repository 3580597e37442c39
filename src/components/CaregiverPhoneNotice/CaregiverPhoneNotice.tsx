import type { ReactNode } from 'react';
import phoneIllustration from '../../../assets/illustrations/phone.png';
import { EmptyState } from '../EmptyState/EmptyState';
import { Screen } from '../Screen/Screen';
import { ScreenHeader } from '../ScreenHeader/ScreenHeader';

interface CaregiverPhoneNoticeProps {
  /** The title of the screen that this one replaces. */
  title: string;
  message: string;
}

/** The whole screen that a paired device shows instead of one that needs an account. */
export function CaregiverPhoneNotice({
  title,
  message,
}: CaregiverPhoneNoticeProps): ReactNode {
  return (
    <Screen width="wide" header={<ScreenHeader title={title} />}>
      <EmptyState
        illustration={phoneIllustration}
        title="This is on a caregiver's own phone"
        message={message}
      />
    </Screen>
  );
}
