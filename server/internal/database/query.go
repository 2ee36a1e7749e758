package database

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
)

// RunTransaction returns the value of body, and commits only when body returns no error.
func RunTransaction[Value any](ctx context.Context, db *gorm.DB, body func(tx *gorm.DB) (Value, error)) (Value, error) {
	var value Value
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		value, err = body(tx)
		return err
	})
	return value, err
}

// TakeRow returns the first row of query, or notFound when query has no row.
func TakeRow[Row any](query *gorm.DB, notFound error) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, notFound
	}
	if err != nil {
		return row, fmt.Errorf("select %T: %w", row, err)
	}
	return row, nil
}

// FindRows returns every row of query.
func FindRows[Row any](query *gorm.DB) ([]Row, error) {
	var rows []Row
	if err := query.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("select %T: %w", rows, err)
	}
	return rows, nil
}

// WrapError returns the error of a finished statement prefixed with operation, or nil.
func WrapError(operation string, result *gorm.DB) error {
	if result.Error != nil {
		return fmt.Errorf("%s: %w", operation, result.Error)
	}
	return nil
}

// RequireAffectedRow is WrapError that returns noRow when the statement affected no row.
func RequireAffectedRow(operation string, result *gorm.DB, noRow error) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return noRow
	}
	return WrapError(operation, result)
}
