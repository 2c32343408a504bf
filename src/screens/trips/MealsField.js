import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@components/buttons/Button';
import {Touchable} from '@components/buttons/Touchable';
import {FieldFrame, useFormField} from '@components/forms/FieldFrame';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {addDays} from '@domain/calendar';
import {MEALS} from '@domain/trips/allowance';
import {setMealProvided} from '@domain/trips/tripForm';
import {useFormat} from '@hooks/useFormat';
import {useStyles} from '@providers/ThemeProvider';

function countDaysWithMeal(providedMeals, dayIndexes, meal) {
  return dayIndexes.filter(index => providedMeals[index]?.includes(meal))
    .length;
}

/** One checkbox for each meal, which applies to all the days at `dayIndexes`. */
function MealRow({field, dayCount, dayIndexes, title}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const renderMeal = meal => {
    const isChecked = countDaysWithMeal(field.value, dayIndexes, meal) > 0;
    const change = {dayCount, dayIndexes, meal, isProvided: !isChecked};
    const label = t(`trips.meals.${meal}`);
    return (
      <Touchable
        key={meal}
        role="checkbox"
        aria-checked={isChecked}
        aria-label={title ? `${label}, ${title}` : label}
        onPress={() => field.setValue(setMealProvided(field.value, change))}
        style={[styles.meal, isChecked && styles.checked]}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={20}
          color={isChecked ? 'info' : 'muted'}
        />
        <AppText variant="option" color={isChecked ? 'info' : 'text'}>
          {label}
        </AppText>
      </Touchable>
    );
  };
  return (
    <Stack gap="xs">
      {title ? <AppText variant="captionStrong">{title}</AppText> : null}
      <Row wraps>{MEALS.map(renderMeal)}</Row>
    </Stack>
  );
}

/** Marks the meals that someone else paid for, on each of the `dayCount` days from `date`. */
export function MealsField({date, dayCount}) {
  const {t} = useTranslation();
  const {formatPeriod} = useFormat();
  const field = useFormField('providedMeals');
  const dayIndexes = Array.from({length: dayCount}, (_, index) => index);
  const variesByDay = MEALS.some(
    meal => countDaysWithMeal(field.value, dayIndexes, meal) % dayCount !== 0,
  );
  const [isExpanded, setIsExpanded] = useState(variesByDay);
  const showsEachDay = dayCount > 1 && (isExpanded || variesByDay);
  const rows = showsEachDay
    ? dayIndexes.map(index => ({
        dayIndexes: [index],
        title: formatPeriod({
          firstDate: addDays(date, index),
          lastDate: addDays(date, index + 1),
        }),
      }))
    : [{dayIndexes, title: dayCount > 1 ? t('trips.everyDay') : ''}];
  return (
    <FieldFrame field={field} label={t('trips.providedMeals')}>
      <Stack>
        {rows.map(row => (
          <MealRow key={row.title} field={field} dayCount={dayCount} {...row} />
        ))}
      </Stack>
      {dayCount > 1 && !showsEachDay && (
        <Button
          variant="text"
          label={t('trips.setMealsByDay')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </FieldFrame>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) =>
  StyleSheet.create({
    meal: {
      alignItems: 'center',
      borderColor: colors.outline,
      borderRadius: radii.input,
      borderWidth: 1,
      flexDirection: 'row',
      flexGrow: 1,
      gap: spacing.xs,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      padding: spacing.xs,
    },
    checked: {backgroundColor: colors.infoTint, borderColor: colors.info},
  });
