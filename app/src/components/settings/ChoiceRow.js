import {useState} from 'react';
import {PickerSheet} from '../PickerSheet';
import {LinkRow} from './SettingsRows';

/** A setting that shows its value and opens a picker. */
export const ChoiceRow = ({title, options, value, onChange, testID}) => {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <LinkRow title={title} detail={chosen?.label} testID={testID} onPress={() => setOpen(true)} />
      <PickerSheet
        visible={open}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
};
