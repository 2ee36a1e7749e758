// Package squad owns club memberships, children and squad rosters, and derives roles from them.
package squad

import (
	"time"

	"gorm.io/gorm"
)

// Service manages who belongs to which club and squad.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}
