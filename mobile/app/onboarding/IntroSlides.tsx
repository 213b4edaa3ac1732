import { useState, type ReactNode } from 'react';

import { OnboardingActions } from './OnboardingActions';
import { OnboardingPage } from './OnboardingPage';
import { PageDots } from '../../components/PageDots';
import { Pager } from '../../components/Pager';
import { translate } from '../../lib/i18n';

const SLIDE_TOPICS = ['bars', 'events', 'guide'] as const;

interface IntroSlidesProps {
  onComplete: () => void;
}

export function IntroSlides({ onComplete }: IntroSlidesProps): ReactNode {
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === SLIDE_TOPICS.length - 1;
  return (
    <>
      <Pager
        height="fill"
        pages={SLIDE_TOPICS}
        pageIndex={slideIndex}
        onPageChange={setSlideIndex}
        renderPage={(topic) => <OnboardingPage topic={topic} />}
      />
      <PageDots pageCount={SLIDE_TOPICS.length} pageIndex={slideIndex} />
      <OnboardingActions
        mainAction={{
          label: translate('onboarding.next'),
          onPress: isLastSlide ? onComplete : () => setSlideIndex(slideIndex + 1),
        }}
        skipLabel={translate('onboarding.skip')}
        onSkip={onComplete}
      />
    </>
  );
}
