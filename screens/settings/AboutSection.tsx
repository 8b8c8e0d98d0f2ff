import BookOpenText from 'lucide-react-native/icons/book-open-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';

import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { catalogCredits } from '../../domain/catalog/credits';
import { useWebLinks } from '../../hooks/account/useWebLinks';

const TOPICS = [
  {
    title: 'Nutrition sources',
    icon: BookOpenText,
    summary: 'The figures for common ingredients come from these public food tables.',
    paragraphs: catalogCredits,
  },
  {
    title: 'About the figures',
    icon: HeartPulse,
    summary: 'Degchi is for food and nutrition tracking. It is not medical advice.',
    paragraphs: [
      'Every figure is an estimate. It varies with your ingredients, how you cook and how full the katori is.',
      'Degchi suggests no targets. Ask a doctor or dietitian before changing anyone’s diet.',
    ],
  },
];

export function AboutSection(): ReactElement {
  const { openPrivacyPolicy, openTerms } = useWebLinks();
  const [openTopic, setOpenTopic] = useState<(typeof TOPICS)[number] | null>(null);

  return (
    <Section title="About">
      <DividedList>
        {TOPICS.map(topic => (
          <ListRow
            key={topic.title}
            title={topic.title}
            leading={<IconTile icon={topic.icon} />}
            hasChevron
            onPress={() => setOpenTopic(topic)}
          />
        ))}
        <ListRow
          title="Privacy policy"
          leading={<IconTile icon={ShieldCheck} />}
          hasChevron
          onPress={openPrivacyPolicy}
        />
        <ListRow
          title="Terms of use"
          leading={<IconTile icon={ScrollText} />}
          hasChevron
          onPress={openTerms}
        />
      </DividedList>
      {openTopic && (
        <Sheet isOpen title={openTopic.title} onClose={() => setOpenTopic(null)}>
          <Typography>{openTopic.summary}</Typography>
          <Card className="gap-3">
            {openTopic.paragraphs.map(paragraph => (
              <Typography key={paragraph} variant="secondary" color="foreground-muted">
                {paragraph}
              </Typography>
            ))}
          </Card>
        </Sheet>
      )}
    </Section>
  );
}
