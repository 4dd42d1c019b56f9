package openapi

import "baton/server/internal/model"

// GetValue returns the value of an optional field, or its zero value if the field is absent.
func GetValue[T any](field *T) (value T) {
	if field != nil {
		value = *field
	}
	return value
}

// convertList never returns nil, because a required array must not serialize as null.
func convertList[Source, Target any](items []Source, convert func(Source) Target) []Target {
	converted := make([]Target, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

func convertOptional[Source, Target any](value *Source, convert func(Source) Target) *Target {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

func convertIDs(ids model.IDList) []ID {
	return append([]ID{}, ids...)
}

func omitEmptyIDs(ids model.IDList) *[]ID {
	if len(ids) == 0 {
		return nil
	}
	return new([]ID(ids))
}

func omitEmptyText[T ~string](text T) *T {
	if text == "" {
		return nil
	}
	return &text
}
