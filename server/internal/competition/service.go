// Package competition owns clubs, grades, squads and fixtures, and derives ladders.
package competition

import "gorm.io/gorm"

// Service reads the public competition data.
type Service struct {
	DB *gorm.DB
}
