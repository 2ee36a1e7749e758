package httpapi

import "time"

// mapSlice converts each item. Its result is never nil, so it encodes as a JSON array.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// mapPointer converts the value of a non-nil pointer.
func mapPointer[From, To any](value *From, convert func(From) To) *To {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

// omitZero returns nil for the zero value, which leaves an optional field out of the response.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// toLocalTime gives instant the association's UTC offset, and the precision of a JavaScript date.
func (h *Handlers) toLocalTime(instant time.Time) time.Time {
	return instant.In(h.Location).Truncate(time.Millisecond)
}

// getValueOrZero reads an optional request field.
func getValueOrZero[Value any](value *Value) Value {
	if value == nil {
		var zero Value
		return zero
	}
	return *value
}
