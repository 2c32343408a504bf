package payroll

import "gorm.io/gorm"

// Service reads approved hours and trips for payroll. It writes nothing.
type Service struct {
	db *gorm.DB
}

// NewService returns a service that reads from db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
