import { Box, Chip, InputAdornment, Stack } from '@mui/material';
import {
  FilterLiveForm,
  TextInput,
  useListContext,
  useTranslate,
} from 'react-admin';
import { Search } from 'react-feather';

export const SearchFilter = ({ source = 'q', label = 'ra.action.search' }) => (
  <Box sx={{ flex: '1 1 240px', maxWidth: { sm: 360 } }}>
    <FilterLiveForm>
      <TextInput
        source={source}
        label={label}
        helperText={false}
        margin="none"
        slotProps={{
          input: {
            endAdornment: (
              <InputAdornment position="end">
                <Search size={18} aria-hidden />
              </InputAdornment>
            ),
          },
        }}
      />
    </FilterLiveForm>
  </Box>
);

/** Selects one of `choices` (`{ id, name }`, where `name` is a translation key), or all. */
export const ChipFilter = ({ source, choices }) => {
  const translate = useTranslate();
  const { filterValues, setFilters } = useListContext();
  return (
    <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
      {[{ name: 'common.all' }, ...choices].map(({ id, name }) => {
        const isSelected = filterValues[source] === id;
        return (
          <Chip
            key={name}
            label={translate(name)}
            aria-pressed={isSelected}
            color={isSelected ? 'primary' : 'default'}
            variant={isSelected ? 'filled' : 'outlined'}
            onClick={() => setFilters({ ...filterValues, [source]: id })}
            sx={{
              height: 44,
              px: 0.75,
              borderRadius: 22,
              fontWeight: 600,
              ...(!isSelected && {
                bgcolor: 'background.paper',
                borderColor: 'divider',
              }),
            }}
          />
        );
      })}
    </Stack>
  );
};
