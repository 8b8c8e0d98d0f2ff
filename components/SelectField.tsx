import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { usePalette } from '../theme/colors';
import { elevation } from '../theme/elevation';
import tokens from '../theme/tokens.json';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface SelectFieldProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  error?: string | null;
  className?: string;
}

const LIST_WIDTH = 300;

const styles = StyleSheet.create({
  // The library opens only from a view that has a width.
  anchor: { position: 'absolute', width: '100%', height: 0, overflow: 'hidden' },
  list: { width: LIST_WIDTH, borderWidth: 0, borderRadius: tokens.radii.card, overflow: 'hidden' },
  listContent: { paddingBottom: 8 },
});

export function SelectField<Value extends string>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  error,
  className,
}: SelectFieldProps<Value>): ReactElement {
  const palette = usePalette();
  const dropdownRef = useRef<IDropdownRef>(null);
  // The dropdown writes an index into each item, so it gets copies.
  const items = useMemo(() => options.map(option => ({ ...option })), [options]);
  const selectedOption = options.find(option => option.value === value);

  function openList(): void {
    Keyboard.dismiss();
    dropdownRef.current?.open();
  }

  function selectByAction(actionName: string): void {
    const option = options.find(candidate => candidate.value === actionName);
    if (option) {
      onChange(option.value);
    }
  }

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        label={option.label}
        aria-checked={isSelected}
        onPress={() => {
          dropdownRef.current?.close();
          onChange(option.value);
        }}
        className="flex-row items-center gap-3 px-page py-3.5"
      >
        {option.leading}
        <Typography variant={isSelected ? 'bodyBold' : 'body'} className="flex-1">
          {option.label}
        </Typography>
        {isSelected && <Icon glyph={Check} color="primary" />}
      </Touchable>
    );
  }

  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="secondaryBold">
          {label}
        </Typography>
      )}
      {/* The library's trigger has no role or pressed state, so this one opens its list. */}
      <Touchable
        label={`${label}, ${selectedOption?.label ?? placeholder}`}
        onPress={openList}
        // VoiceOver reads the library's list as one element, so each option is also an action here.
        accessibilityActions={options.map(option => ({ name: option.value, label: option.label }))}
        onAccessibilityAction={event => selectByAction(event.nativeEvent.actionName)}
      >
        <View
          className={clsx(
            'min-h-control flex-row items-center gap-2.5 rounded-field border bg-surface px-3.5 py-1',
            error ? 'border-danger' : 'border-border-strong',
          )}
        >
          {selectedOption?.leading}
          <Typography color={selectedOption ? 'foreground' : 'foreground-muted'} className="flex-1">
            {selectedOption?.label ?? placeholder}
          </Typography>
          <Icon glyph={ChevronDown} />
        </View>
      </Touchable>
      <Dropdown
        ref={dropdownRef}
        // A centred list cannot be covered by the keyboard or shifted by Android's status bar.
        mode="modal"
        data={items}
        labelField="label"
        valueField="value"
        placeholder=""
        onChange={option => onChange(option.value)}
        renderItem={renderOption}
        renderRightIcon={() => null}
        autoScroll={false}
        inverted={false}
        flatListProps={{
          role: 'radiogroup',
          'aria-label': label,
          contentContainerStyle: styles.listContent,
          initialNumToRender: items.length,
          ListHeaderComponent: (
            <Typography variant="heading" className="px-page pb-2 pt-page">
              {label}
            </Typography>
          ),
        }}
        activeColor={palette['surface-muted']}
        backgroundColor={`${palette.scrim}99`}
        style={styles.anchor}
        containerStyle={[styles.list, elevation.floating, { backgroundColor: palette.surface }]}
      />
      <FieldError message={error} />
    </View>
  );
}
