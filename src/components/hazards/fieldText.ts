/** The label and placeholder of the long fields that the hazard form and the hazard editor share. */
export const HARM_FIELD_TEXT = { label: 'Possible harm', placeholder: 'e.g. Head injury, or a fall when startled' };

export const CONTROLS_FIELD_TEXT = {
  label: 'Controls',
  placeholder: 'One control per line, most effective first.\ne.g. Net off the nest area before work starts.',
};
