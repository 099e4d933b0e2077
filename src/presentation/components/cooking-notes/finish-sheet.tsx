import { type ReactNode, useState } from 'react';

import type { FinishResult } from '@application/cooking/cooking-store';
import type { Recipe } from '@domain/recipes/recipe';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useStrings } from '@presentation/i18n/use-strings';

import { isNoteTooLong, NoteField } from './note-field';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button-row';
import { Section } from '../layout/section';
import { useCloseOwnSheet, useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';
import { RatingStars } from '../recipes/rating-stars';

interface FinishedDish extends FinishResult {
  readonly recipe: Recipe;
}

interface Review extends FinishedDish {
  readonly rating: number | null;
  readonly text: string;
}

interface Props {
  readonly dishes: readonly FinishedDish[];
  readonly undoLabel: string;
  readonly onUndo: () => void;
}

/** Offers a rating and a note for each dish. The date is already stored, so dismissing the sheet skips only those. */
export function FinishSheet({ dishes, undoLabel, onUndo }: Props): ReactNode {
  const { common, cookingNotes } = useStrings();
  const { showToast } = useOverlays();
  const closeOwnSheet = useCloseOwnSheet();
  const [reviews, setReviews] = useState(
    dishes.map((dish): Review => ({ ...dish, rating: dish.recipe.rating, text: '' })),
  );
  const changedReviews = reviews.filter(({ recipe, rating, text }) => rating !== recipe.rating || text.trim() !== '');

  const saveReviews = useExclusiveAction(async () => {
    await Promise.all(changedReviews.map(({ saveReview, rating, text }) => saveReview(rating, text)));
    closeOwnSheet();
    showToast(cookingNotes.saved);
  });

  function changeReview(recipe: Recipe, changes: Partial<Review>): void {
    setReviews(reviews.map((review) => (review.recipe === recipe ? { ...review, ...changes } : review)));
  }

  function undoFinish(): void {
    closeOwnSheet();
    onUndo();
  }

  return (
    <Sheet
      title={cookingNotes.ratingPrompt}
      hasUnsavedInput={changedReviews.length > 0}
      footer={
        changedReviews.length > 0 ? (
          <Button
            label={common.save}
            disabled={reviews.some(({ text }) => isNoteTooLong(text))}
            onPress={saveReviews}
          />
        ) : (
          <ButtonRow>
            <Button variant="secondary" label={undoLabel} onPress={undoFinish} />
            <Button label={cookingNotes.skip} onPress={closeOwnSheet} />
          </ButtonRow>
        )
      }
    >
      {reviews.map(({ recipe, rating, text }) => (
        <Section key={recipe.id} title={recipe.title}>
          <RatingStars rating={rating} onChange={(newRating) => changeReview(recipe, { rating: newRating })} />
          <NoteField text={text} onChange={(newText) => changeReview(recipe, { text: newText })} />
        </Section>
      ))}
    </Sheet>
  );
}
