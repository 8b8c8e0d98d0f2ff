import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Member } from '../domain/entities/member';
import { getAvatarColor, usePalette } from '../theme/colors';
import { Icon } from './Icon';
import { Typography } from './Typography';

const SIZES = {
  small: { diameter: 24, variant: 'captionBold', iconSize: 14 },
  medium: { diameter: 30, variant: 'captionBold', iconSize: 16 },
  regular: { diameter: 38, variant: 'bodyBold', iconSize: 18 },
  large: { diameter: 72, variant: 'title', iconSize: 32 },
} as const;

interface MemberAvatarProps {
  /** Null stands for visitors, and undefined for a member whose row is missing. */
  member: Pick<Member, 'name' | 'sortOrder' | 'deletedAt'> | null | undefined;
  size?: keyof typeof SIZES;
}

/** Decorative: the member's name is always beside it or in its control's label. */
export function MemberAvatar({ member, size = 'regular' }: MemberAvatarProps): ReactElement {
  const palette = usePalette();
  const { diameter, variant, iconSize } = SIZES[size];
  const isActive = member?.deletedAt === null;
  const backgroundColor = isActive ? getAvatarColor(member.sortOrder) : palette['surface-muted'];

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: diameter, height: diameter, backgroundColor }}
    >
      {isActive ? (
        <Typography variant={variant} color="on-avatar" allowFontScaling={false}>
          {[...member.name.trim()][0]?.toUpperCase()}
        </Typography>
      ) : (
        <Icon glyph={member === null ? Users : UserRoundX} size={iconSize} />
      )}
    </View>
  );
}
