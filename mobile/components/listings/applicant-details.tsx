import type { ApplicantProfile } from '@eloba/contract/people';
import { View } from 'react-native';
import { CvButton } from '@/components/people/cv-button';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Row, type RowProps } from '@/components/ui/row';
import { Text } from '@/components/ui/text';

interface ApplicantDetailsProps extends Pick<RowProps, 'subtitle' | 'onPress'> {
  profile: ApplicantProfile;
}

/** What an application shares. The applicant's preview and the poster's list both use it. */
export function ApplicantDetails({ profile, ...rowProps }: ApplicantDetailsProps) {
  const { displayName, avatarUrl, bio, skills } = profile;
  return (
    <>
      <Row
        className="-my-2"
        title={displayName}
        leading={<Avatar name={displayName} url={avatarUrl} size={48} />}
        {...rowProps}
      />
      {bio ? <Text tone="muted">{bio}</Text> : null}
      {skills.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {skills.map((skill) => (
            <Badge key={skill} label={skill} />
          ))}
        </View>
      )}
      <CvButton profile={profile} />
    </>
  );
}
