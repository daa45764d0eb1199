// Package model defines the entities and value types that every other package
// shares. It performs no I/O and imports no other package of this module.
package model
