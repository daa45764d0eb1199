package alerttext

import "regexp"

const leftToRightMark = "\u200e"

var rightToLeftStartPattern = regexp.MustCompile(`^\PL*[\p{Arabic}\p{Hebrew}]`)

// markLeftToRight keeps the word order of an English sentence that starts with an
// Arabic or Hebrew title. Phones take a line's direction from its first letter.
func (text Text) markLeftToRight() Text {
	return Text{
		Title:   rightToLeftStartPattern.ReplaceAllString(text.Title, leftToRightMark+"$0"),
		Summary: rightToLeftStartPattern.ReplaceAllString(text.Summary, leftToRightMark+"$0"),
	}
}
