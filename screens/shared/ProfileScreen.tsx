import { FormScroll } from '@/components/fields/FormScroll';
import { LinkRow } from '@/components/patterns/LinkRow';
import { AppText } from '@/components/primitives/AppText';
import { Avatar } from '@/components/primitives/Avatar';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import { signedInEmail } from '@/features/account/account-source';
import { DeleteAccount } from '@/features/account/components/DeleteAccount';
import { LanguageChoice } from '@/features/account/components/LanguageChoice';
import { LegalLinks } from '@/features/account/components/LegalLinks';
import { useAccount } from '@/features/account/use-account';
import { NotificationSettings } from '@/features/notifications/components/NotificationSettings';
import { removeBookingEvents } from '@/features/phone-calendar/calendar-source';
import { ResumeStatus } from '@/features/profiles/components/ResumeStatus';
import { useMyResume } from '@/features/profiles/use-resumes';
import { useMyStudio } from '@/features/profiles/use-studios';
import { useBilling } from '@/features/purchases/use-purchases';
import { text } from '@/localization';

import { useRoutes } from '../routes';
import { TabScreen } from './TabScreen';
import { useSignOut } from './use-sign-out';

function Identity({ name = '', image }: { name?: string; image?: string | null }) {
  const { role } = useAccount();
  return (
    <Inline gap="md">
      <Avatar name={name} image={image} size={56} isLogo={role === 'studio'} />
      <Caption title={name || text.account.roles[role].title} detail={signedInEmail()} />
    </Inline>
  );
}

function InstructorLinks() {
  const navigation = useRoutes();
  const resume = useMyResume().data;
  return (
    <>
      <Identity name={resume?.displayName} image={resume?.photoUrl} />
      {resume !== undefined && (
        <Inline>
          <ResumeStatus resume={resume} />
        </Inline>
      )}
      <LinkRow
        icon="create-outline"
        title={text.profile.editResume}
        onPress={() => navigation.navigate('ResumeEditor')}
      />
      {resume?.status === 'published' && (
        <LinkRow
          icon="eye-outline"
          title={text.profile.viewResume}
          onPress={() => navigation.navigate('ResumeView', { instructorId: resume.id })}
        />
      )}
      <LinkRow
        icon="time-outline"
        title={text.availability.title}
        onPress={() => navigation.navigate('Availability')}
      />
    </>
  );
}

function StudioLinks() {
  const navigation = useRoutes();
  const studio = useMyStudio().data;
  const billing = useBilling();
  return (
    <>
      <Identity name={studio?.name} image={studio?.logoUrl} />
      <LinkRow
        icon="create-outline"
        title={text.profile.editStudio}
        onPress={() => navigation.navigate('StudioEditor')}
      />
      {studio && (
        <LinkRow
          icon="eye-outline"
          title={text.studios.view}
          onPress={() => navigation.navigate('StudioDetail', { studioId: studio.id })}
        />
      )}
      {billing && (
        <LinkRow
          icon="star-outline"
          title={text.purchases.title}
          onPress={() => navigation.navigate('Purchases')}
        />
      )}
    </>
  );
}

export function ProfileScreen() {
  const navigation = useRoutes();
  const { role, userId } = useAccount();
  const signOut = useSignOut();
  return (
    <TabScreen title={text.tabs.Profile}>
      <FormScroll>
        <Card style={{ gap: SPACE.sm }}>
          {role === 'instructor' ? <InstructorLinks /> : <StudioLinks />}
          <LinkRow
            icon="heart-outline"
            title={text.regulars.title}
            detail={text.regulars.link[role]}
            onPress={() => navigation.navigate('Regulars')}
          />
          <LinkRow
            icon="receipt-outline"
            title={text.statement.title}
            detail={text.statement.link}
            onPress={() => navigation.navigate('Statement')}
          />
          <LinkRow
            icon="ban-outline"
            title={text.safety.blockedUsers}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </Card>
        <NotificationSettings /> <LanguageChoice />
        <Button look="tinted" label={text.account.signOut} onPress={signOut.run} busy={signOut.busy} />
        <DeleteAccount onDeleted={role === 'instructor' ? () => removeBookingEvents(userId) : undefined} />
        <LegalLinks pages={['support', 'terms', 'privacy']} />
        <AppText kind="caption" color="quiet" centred>
          {text.places.credit}
        </AppText>
      </FormScroll>
    </TabScreen>
  );
}
