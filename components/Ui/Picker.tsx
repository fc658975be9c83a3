import type { ReactElement } from "react"
import type { IconName } from "./Icon"
import { OptionRow } from "./OptionRow"
import { ButtonRow } from "./Row"
import { Section } from "./Section"
import { Sheet, useSheet, type SheetVisibility } from "./Sheet"

export interface PickerOption<Value> {
  value: Value
  title: string
  description?: string
  icon?: IconName
}

export interface PickerProps<Value> {
  title: string
  description?: string
  options: PickerOption<Value>[]
  value: Value
  onChange(value: Value): void
}

export function PickerSheet<Value extends string | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: PickerProps<Value> & SheetVisibility): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Section>
        {options.map(({ value: optionValue, ...option }) => (
          <OptionRow
            key={optionValue}
            {...option}
            isSelected={optionValue === value}
            onSelect={() => {
              sheetProps.onClose()
              onChange(optionValue)
            }}
          />
        ))}
      </Section>
    </Sheet>
  )
}

/** A settings row that shows the current choice and opens the options in a sheet. */
export function PickerRow<Value extends string | null>({
  icon,
  isDisabled,
  ...pickerProps
}: PickerProps<Value> & {
  icon: IconName
  isDisabled?: boolean
}): ReactElement {
  const { open, ...sheet } = useSheet()
  const { title, options, value } = pickerProps
  return (
    <>
      <ButtonRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.title}
        isDisabled={isDisabled}
        onPress={open}
      />
      <PickerSheet {...pickerProps} {...sheet} />
    </>
  )
}
