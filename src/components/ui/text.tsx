import { type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type VariantProps } from 'tailwind-variants';

import { merged, tv } from './variants';

const text = merged(
  tv({
    variants: {
      variant: {
        title: 'font-display text-2xl roomy:text-3xl',
        display: 'font-display text-xl',
        strong: 'font-strong text-lg',
        label: 'font-strong text-base',
        body: 'font-body text-base',
        caption: 'font-body text-sm',
        eyebrow: 'font-strong text-xs uppercase tracking-[1px]',
      },
      tone: {
        cream: 'text-cream',
        muted: 'text-muted',
        ink: 'text-ink',
        paper: 'text-paper',
        feared: 'text-feared',
        happened: 'text-happened',
        earned: 'text-earned',
      },
    },
    defaultVariants: { variant: 'body', tone: 'cream' },
  })
);

type Props = TextProps & VariantProps<typeof text>;

export type Tone = NonNullable<Props['tone']>;

export function Text({ variant, tone, className, ...props }: Props): ReactNode {
  return (
    <NativeText className={text({ variant, tone, className })} {...props} />
  );
}

export function Title(props: Props): ReactNode {
  // Already large: at twice the size, one word would outgrow a small screen.
  return (
    <Text
      role="heading"
      variant="title"
      maxFontSizeMultiplier={1.5}
      {...props}
    />
  );
}

export function Heading(props: Props): ReactNode {
  return <Text role="heading" variant="strong" {...props} />;
}

export function Eyebrow(props: Props): ReactNode {
  return <Text variant="eyebrow" tone="muted" {...props} />;
}

export function Caption(props: Props): ReactNode {
  return <Text variant="caption" tone="muted" {...props} />;
}
