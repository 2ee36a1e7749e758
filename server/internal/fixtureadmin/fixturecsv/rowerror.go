package fixturecsv

import (
	"fmt"
	"slices"
	"strings"
)

// RowError is a validation error in one cell, or in a whole row when Column is empty.
type RowError struct {
	Line   int
	Column Column
	Value  string
	Reason string
}

func (e RowError) String() string {
	if e.Column == "" {
		return fmt.Sprintf("line %d: %s", e.Line, e.Reason)
	}
	return fmt.Sprintf("line %d, column %s, value %q: %s", e.Line, e.Column, e.Value, e.Reason)
}

// RowErrors is every RowError of a file. Its message lists them by line.
type RowErrors []RowError

func (e RowErrors) Error() string {
	lines := []string{"nothing was imported; correct these rows:"}
	for _, rowError := range slices.SortedStableFunc(slices.Values(e), func(a, b RowError) int { return a.Line - b.Line }) {
		lines = append(lines, "  "+rowError.String())
	}
	return strings.Join(lines, "\n")
}
