import { RATINGS } from '../../components/review/Stars';
import { translate } from '../../lib/i18n';

/** Returns the word, such as "Very good", for the whole number of stars nearest to rating. */
export function getRatingWord(rating: number): string {
  const starCount = RATINGS.find((candidate) => candidate === Math.round(rating));
  if (starCount === undefined) {
    return translate('bar.noRatings');
  }
  return translate(`reviews.ratingWords.stars${starCount}`);
}
