import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { TextField } from '../../components/TextField.js';
import { SPACING } from '../../constants/theme.js';
import { listRecentFoods } from '../../domain/log/entryForm.js';
import { MAX_FOOD_LENGTH } from '../../domain/recordSchemas.js';

export function FoodField({ form }) {
  const recentFoods = listRecentFoods(form.entries);
  const changeFood = (food) => form.changeValues({ food });

  return (
    <View style={styles.field}>
      <TextField
        label="Food"
        placeholder="What was on the menu?"
        value={form.values.food}
        error={form.getError('food')}
        characterLimit={MAX_FOOD_LENGTH}
        onChangeText={changeFood}
      />
      {recentFoods.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Recent foods"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.foods}
        >
          {recentFoods.map((food) => (
            <Chip
              key={food}
              label={food}
              isSelected={food === form.values.food}
              onPress={() => changeFood(food)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md, marginBottom: SPACING.sm },
  foods: { gap: SPACING.sm },
});
