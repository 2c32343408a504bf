package recordsync

import (
	"encoding/json"
	"slices"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apischema"
)

// Engine pushes and pulls the records of the registered entities.
type Engine struct {
	db       *gorm.DB
	now      func() time.Time
	entities []Entity
	writers  writerQueues
}

// NewEngine returns an engine that pulls entities in the given order.
func NewEngine(db *gorm.DB, now func() time.Time, entities []Entity) *Engine {
	return &Engine{db: db, now: now, entities: entities}
}

// Entity is a Definition with its record type erased.
type Entity interface {
	Name() string
	getReadAccess() ReadAccess
	newQuery(db *gorm.DB, companyID string) *gorm.DB
	findRecords(query *gorm.DB, reader access.Actor) ([]Record, error)
	redactJSON(encoded json.RawMessage, reader access.Actor) (json.RawMessage, error)
	isBatched() bool
	applyMutations(tx *Tx, mutations []*mutation) error
}

type typedEntity[T any, R RecordPointer[T]] struct {
	Definition[T]
	name   string
	schema *openapi3.Schema
}

// NewEntity binds definition to the OpenAPI schema that is named after its entity.
func NewEntity[T any, R RecordPointer[T]](definition Definition[T]) Entity {
	name := R(new(T)).GetEntityName()
	return &typedEntity[T, R]{Definition: definition, name: name, schema: apischema.GetEntitySchema(name)}
}

func (e *typedEntity[T, R]) Name() string {
	return e.name
}

func (e *typedEntity[T, R]) getReadAccess() ReadAccess {
	return e.Read
}

func (e *typedEntity[T, R]) isBatched() bool {
	return e.Batched
}

func (e *Engine) findEntityIndex(name string) int {
	return slices.IndexFunc(e.entities, func(entity Entity) bool { return entity.Name() == name })
}

func (e *Engine) findEntity(name string) (Entity, bool) {
	index := e.findEntityIndex(name)
	if index < 0 {
		return nil, false
	}
	return e.entities[index], true
}
