import { View } from 'react-native';

import { EXPORT_FORMATS } from '../../data/exportFormats';
import CardGrid from '../CardGrid';
import OptionCard from '../OptionCard';
import Section from '../Section';

/** Chooses one of `formats`, which are keys of `EXPORT_FORMATS`. */
const FormatPicker = ({ formats, value, onChange }) => (
  <Section title="Format">
    <View role="radiogroup" aria-label="Format">
      <CardGrid>
        {formats.map((format) => {
          const { label, description, icon } = EXPORT_FORMATS[format];
          return (
            <OptionCard
              key={format}
              icon={icon}
              label={label}
              description={description}
              isSelected={format === value}
              onPress={() => onChange(format)}
            />
          );
        })}
      </CardGrid>
    </View>
  </Section>
);

export default FormatPicker;
