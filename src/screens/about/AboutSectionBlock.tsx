import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { SPACING } from '../../constants/metrics';
import type { AboutSection } from './AboutPage';

export function AboutSectionBlock({ title, paragraphs, entries }: AboutSection) {
  return (
    <SectionBlock title={title}>
      {paragraphs?.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {entries && (
        <ListGroup>
          {entries.map(({ term, detail }) => (
            <FlexColumn key={term} accessible gap="none" style={{ paddingVertical: SPACING.item }}>
              <AppText variant="bodyStrong">{term}</AppText>
              <AppText color="secondaryText">{detail}</AppText>
            </FlexColumn>
          ))}
        </ListGroup>
      )}
    </SectionBlock>
  );
}
